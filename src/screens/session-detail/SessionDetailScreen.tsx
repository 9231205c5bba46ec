import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteSessionDialog } from '@/components/DeleteSessionDialog';
import { ScreenHeader } from '@/components/ScreenHeader';
import { summarizeBlocks } from '@/domain/history/summarizeBlocks';
import { getSavedOutcome } from '@/domain/sessions/getSavedOutcome';
import { useAppStore } from '@/hooks/useAppStore';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { StackScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { SectionHeader } from '@/ui/SectionHeader';
import { useDeferredItems } from '@/ui/useDeferredItems';
import { BlockResultCard } from './components/BlockResultCard';
import { RatingCard } from './components/RatingCard';
import { SessionSummaryCard } from './components/SessionSummaryCard';

export function SessionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SessionDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { sessionId } = route.params;
  const log = useAppStore((state) => state.log);
  const outcome = getSavedOutcome(log, sessionId);
  const blocks = useDeferredItems(summarizeBlocks(outcome?.session.slots ?? []), 1);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // Deletion removes the session from the log before the navigator removes this screen.
  if (!outcome) {
    return null;
  }
  const { session } = outcome;

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatDay(session.localDate)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('history.deletion.action')}
              onPress={() => setIsDialogOpen(true)}
            />
          }
        />
      }
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('share.title')}
          onPress={() => navigation.navigate('Share', { sessionId })}
        />
      }
      hasFooterSurface
    >
      <SessionSummaryCard outcome={outcome} />
      <RatingCard effort={session.effort} note={session.note} />
      <SectionHeader
        title={t('history.detail.blocksTitle')}
        detail={session.mirrorUsed ? t('history.detail.mirrorUsed') : undefined}
      />
      {blocks.map((block) => (
        <BlockResultCard key={block.blockType} summary={block} />
      ))}
      <DeleteSessionDialog
        session={session}
        isOpen={isDialogOpen}
        onCancel={() => setIsDialogOpen(false)}
        onDeleted={() => navigation.popTo('Tabs')}
      />
    </Screen>
  );
}
