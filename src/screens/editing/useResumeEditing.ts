import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getServices } from '@services/registry';
import { showErrorToast } from '@store/toastStore';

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
        .then((session) => {
          if (session && navigation.isFocused()) navigation.navigate('EditRegions', {});
        }, showErrorToast);
    }, [navigation, projectId]),
  );
}
