import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getServices } from '@services/registry';

/**
 * Opens Edit Regions whenever the map has stored edits, as it does after the app was killed.
 * Any other change to the map would end that session.
 */
export function useResumeEditing(projectId: string): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      getServices()
        .projectStore.getEditSession(projectId)
        // Edit Regions also explains a session that cannot be read.
        .then(Boolean, () => true)
        .then((hasSession) => {
          if (hasSession && navigation.isFocused()) navigation.navigate('EditRegions', {});
        });
    }, [navigation, projectId]),
  );
}
