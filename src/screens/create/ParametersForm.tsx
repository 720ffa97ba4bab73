import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@components/Button';
import { Notice } from '@components/Notice';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { Section } from '@components/Section';
import { SegmentedControl } from '@components/SegmentedControl';
import { getLanguageOptions } from '@i18n/languages';
import { NAME_LANGUAGES, type GenParams } from '@model/project';
import { startGeneration } from '@store/generationStore';
import { parseSeed } from '@utils/seed';

import { LandSection } from './LandSection';
import type { ParametersDraft } from './parametersDraft';
import { SeedSection } from './SeedSection';
import { SizeSection } from './SizeSection';
import { WindCard } from './WindCard';

export function ParametersForm({ draft }: { draft: ParametersDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recipe, mask, planet, original } = draft;
  const [seedText, setSeedText] = useState(String(recipe.params.seed));
  const [params, setParams] = useState(recipe.params);
  const [nameLanguage, setNameLanguage] = useState(recipe.nameLanguage);
  const { value: seed } = parseSeed(seedText);
  const hasLatitudeWinds = recipe.mode === 'planet' || recipe.mode === 'planetRegion';

  function updateParams(changes: Partial<GenParams>): void {
    setParams((current) => ({ ...current, ...changes }));
  }

  function generateMap(): void {
    if (seed === undefined) return;
    Keyboard.dismiss();
    void startGeneration({ ...recipe, params: { ...params, seed }, nameLanguage }, mask);
    navigation.navigate('Progress');
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`create.modeTitles.${recipe.mode}`)} />}
      footer={
        <Button
          testID="generate"
          label={t('create.generate')}
          isDisabled={seed === undefined}
          onPress={generateMap}
        />
      }
    >
      {original && (
        <Notice icon="copy-outline" message={t('create.regenerateNote', { name: original.name })} />
      )}
      {planet && (
        <Notice
          icon="planet"
          tone="violet"
          message={t('create.regionNote', { planet: planet.name })}
        />
      )}
      <SeedSection text={seedText} onChangeText={setSeedText} />
      {params.size && (
        <SizeSection size={params.size} onChange={(size) => updateParams({ size })} />
      )}
      <LandSection params={params} onChange={updateParams} />
      <Section title={t('create.sections.climate')}>
        {hasLatitudeWinds ? (
          <Notice icon="globe-outline" tone="textMuted" message={t('create.latitudeWinds')} />
        ) : (
          <WindCard
            directionDeg={params.windDirDeg}
            onChange={(windDirDeg) => updateParams({ windDirDeg })}
          />
        )}
      </Section>
      <Section title={t('create.parameters.placeNames')} note={t('create.effects.placeNames')}>
        <SegmentedControl
          testID="name-language"
          label={t('create.parameters.placeNames')}
          options={getLanguageOptions(NAME_LANGUAGES)}
          value={nameLanguage}
          onChange={setNameLanguage}
        />
      </Section>
    </Screen>
  );
}
