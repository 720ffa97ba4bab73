import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { LoadingState } from '@components/LoadingState';
import { Screen } from '@components/Screen';
import { ScreenHeader } from '@components/ScreenHeader';
import { useAsyncValue } from '@hooks/useAsyncValue';
import { getErrorMessage } from '@i18n/errorMessage';
import type { RootScreenProps } from '@navigation/types';

import { loadParametersDraft } from './parametersDraft';
import { ParametersForm } from './ParametersForm';

export function ParametersScreen({ route }: RootScreenProps<'Parameters'>): ReactElement {
  const { t } = useTranslation();
  const { value: draft, error } = useAsyncValue(loadParametersDraft, route.params);
  const isPlanetMissing = draft?.recipe.mode === 'planetRegion' && !draft.planet;
  if (draft && !isPlanetMissing) return <ParametersForm draft={draft} />;

  function renderStatus(): ReactElement {
    if (error) return <ErrorState message={getErrorMessage(error)} />;
    if (!isPlanetMissing) return <LoadingState />;
    return (
      <EmptyState
        icon="planet"
        tone="violet"
        title={t('create.planetMissing.title')}
        message={t('create.planetMissing.message')}
      />
    );
  }

  return <Screen header={<ScreenHeader title={t('create.title')} />}>{renderStatus()}</Screen>;
}
