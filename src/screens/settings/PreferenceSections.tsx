import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { SwitchRow } from '@components/SwitchRow';
import { getLanguageOptions, UI_LANGUAGES } from '@i18n/languages';
import { NAME_LANGUAGES } from '@model/project';
import { DISTANCE_UNITS } from '@model/viewSettings';
import { THEME_PREFERENCES, updateSettings, useSettingsStore } from '@store/settingsStore';

import { SegmentedRow } from './SegmentedRow';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Section title={t('settings.sections.language')}>
      <RowGroup>
        <SegmentedRow
          testID="ui-language"
          icon="language"
          title={t('settings.uiLanguage')}
          options={getLanguageOptions(UI_LANGUAGES)}
          value={settings.uiLanguage}
          onChange={(uiLanguage) => updateSettings({ uiLanguage })}
        />
        <SegmentedRow
          icon="trail-sign"
          tone="warning"
          title={t('settings.nameLanguage')}
          description={t('settings.nameLanguageDescription')}
          options={getLanguageOptions(NAME_LANGUAGES)}
          value={settings.defaultNameLanguage}
          onChange={(defaultNameLanguage) => updateSettings({ defaultNameLanguage })}
        />
      </RowGroup>
    </Section>
  );
}

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <Section title={t('settings.sections.preferences')}>
      <RowGroup>
        <SegmentedRow
          testID="theme"
          icon="contrast"
          tone="violet"
          title={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={settings.themePreference}
          onChange={(themePreference) => updateSettings({ themePreference })}
        />
        <SegmentedRow
          testID="distance-unit"
          icon="resize"
          tone="success"
          title={t('settings.distanceUnit')}
          options={DISTANCE_UNITS.map((value) => ({
            value,
            label: t(`common.distanceUnits.${value}`),
          }))}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => updateSettings({ distanceUnit })}
        />
        <SwitchRow
          icon="pulse"
          tone="danger"
          title={t('settings.haptics')}
          description={t('settings.hapticsDescription')}
          value={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
        />
      </RowGroup>
    </Section>
  );
}
