import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@components/IconButton';
import { ScalePressable } from '@components/ScalePressable';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { listNameSuggestions } from '@editing/nameSuggestions';
import { createThemedStyles } from '@hooks/useTheme';
import type { NamedEntityKind } from '@model/entities';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { RADIUS, SPACING, TOUCH_TARGET } from '@theme/tokens';

interface NameSuggestionsProps {
  map: WorldMap;
  entity: EntityRef<NamedEntityKind>;
  onChoose: (name: string) => void;
}

export function NameSuggestions({
  map,
  entity: { kind, id },
  onChoose,
}: NameSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const names = useMemo(
    () => listNameSuggestions(map, { kind, id }, pageIndex),
    [map, kind, id, pageIndex],
  );
  return (
    <Section title={t('editing.rename.suggestions')}>
      <View style={styles.row}>
        <View style={styles.chips}>
          {names.map((name) => (
            <ScalePressable
              key={name}
              testID="rename-suggestion"
              aria-label={t('editing.rename.useSuggestion', { name })}
              onPress={() => onChoose(name)}
              style={styles.chip}
            >
              <Text variant="label" isCentered>
                {name}
              </Text>
            </ScalePressable>
          ))}
        </View>
        <IconButton
          testID="rename-more-suggestions"
          icon="dice"
          variant="tinted"
          label={t('editing.rename.moreSuggestions')}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceSunken,
  },
}));
