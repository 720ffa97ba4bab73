import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@components/Notice';
import { OptionCard } from '@components/OptionCard';
import { Screen } from '@components/Screen';
import { TabHeader } from '@components/TabHeader';
import { SPACING } from '@theme/tokens';

import { MODE_APPEARANCE } from './modeAppearance';

const MODES = ['random', 'outline', 'fromMap', 'planet'] as const;

export function CreateScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function startMode(mode: (typeof MODES)[number]): void {
    if (mode === 'outline') navigation.navigate('OutlineInput');
    else if (mode === 'fromMap') navigation.navigate('FromMapInput');
    else navigation.navigate('Parameters', { mode });
  }

  return (
    <Screen header={<TabHeader title={t('create.title')} subtitle={t('create.subtitle')} />}>
      <View style={styles.modes}>
        {MODES.map((mode) => (
          <OptionCard
            key={mode}
            testID={`mode-${mode}`}
            {...MODE_APPEARANCE[mode]}
            title={t(`common.modes.${mode}`)}
            description={t(`create.modeDescriptions.${mode}`)}
            onPress={() => startMode(mode)}
          />
        ))}
      </View>
      <Notice icon="lock-closed" tone="textMuted" message={t('create.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ modes: { gap: SPACING.md } });
