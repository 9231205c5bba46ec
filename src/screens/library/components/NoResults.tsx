import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseFilter } from '@/domain/exercises/filterExercises';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';

type NoResultsProps = { filter: ExerciseFilter; onReset: () => void };

export function NoResults({ filter, onReset }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = filter.query.trim();

  function getBody(): string {
    if (query === '') {
      return t('library.empty.filters');
    }
    const hasFilter = [filter.sport, filter.blockType, filter.gear].some(Boolean);
    return t(hasFilter ? 'library.empty.queryAndFilters' : 'library.empty.query', { query });
  }

  return (
    <EmptyState
      art={<IconTile icon="magnify" size={88} />}
      title={t('library.empty.title')}
      body={getBody()}
      action={<Button variant="solid" label={t('library.empty.action')} onPress={onReset} />}
      className="grow justify-center pt-4"
    />
  );
}
