import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@components/IconButton';
import { Section } from '@components/Section';
import { TextField } from '@components/TextField';
import { MAX_SEED } from '@model/limits';
import { TYPOGRAPHY } from '@theme/tokens';
import { parseSeed, createRandomSeed } from '@utils/seed';

interface SeedSectionProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SeedSection({ text, onChangeText }: SeedSectionProps): ReactElement {
  const { t } = useTranslation();
  const { problem } = parseSeed(text);
  return (
    <Section
      title={t('create.parameters.seed')}
      note={problem ? undefined : t('create.effects.seed')}
    >
      <TextField
        testID="seed"
        label={t('create.parameters.seed')}
        isLabelHidden
        value={text}
        onChangeText={onChangeText}
        error={problem && t(`create.seedProblems.${problem}`, { max: MAX_SEED })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        style={styles.input}
        trailing={
          <IconButton
            icon="dice"
            variant="tinted"
            label={t('create.rollSeed')}
            onPress={() => onChangeText(String(createRandomSeed()))}
          />
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: TYPOGRAPHY.heading.fontSize, fontWeight: '700' },
});
