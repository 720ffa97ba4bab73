import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@components/ChoiceRow';
import { Notice } from '@components/Notice';
import { RowGroup } from '@components/RowGroup';
import type { JsonSection } from '@export/formats';

interface JsonOptionsProps {
  offeredSections: JsonSection[];
  omittedSections: JsonSection[];
  onChange: (omittedSections: JsonSection[]) => void;
}

export function JsonOptions({
  offeredSections,
  omittedSections,
  onChange,
}: JsonOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {offeredSections.map((section) => (
          <ChoiceRow
            key={section}
            testID={`export-section-${section}`}
            role="checkbox"
            title={t(`exporting.json.sections.${section}`)}
            isChecked={!omittedSections.includes(section)}
            onPress={() => onChange(xor(omittedSections, [section]))}
          />
        ))}
      </RowGroup>
      {offeredSections.every((section) => omittedSections.includes(section)) && (
        <Notice icon="information-circle" message={t('exporting.json.nothingChosen')} />
      )}
    </>
  );
}
