import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoEquipmentSwitch } from '@/components/NoEquipmentSwitch';
import { ScreenHeader } from '@/components/ScreenHeader';
import { listEquipment } from '@/domain/profile/listEquipment';
import { getBlockRoundCount } from '@/domain/workouts/listSlots';
import { useStartWorkout } from '@/hooks/operationHooks';
import type { StackScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { CardList } from '@/ui/CardList';
import { Screen } from '@/ui/Screen';
import { hideToast } from '@/ui/toast/showToast';
import { useDeferredItems } from '@/ui/useDeferredItems';
import { BlockSection } from './components/BlockSection';
import { SwapSheet } from './components/SwapSheet';
import { WorkoutSummary } from './components/WorkoutSummary';
import { useWorkoutEditor } from './useWorkoutEditor';

export function PreviewScreen({ navigation, route }: StackScreenProps<'Preview'>): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const editor = useWorkoutEditor(route.params.durationMin);
  const { plan, workout, swap } = editor;
  const blocks = useDeferredItems(workout.blocks, 1);

  // The Undo toast has no meaning on another screen.
  useEffect(() => navigation.addListener('beforeRemove', hideToast), [navigation]);

  function start(): void {
    if (startWorkout(workout)) {
      navigation.replace('Player', { isResumed: false });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('preview.title')} />}
      hasFooterSurface
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            icon="refresh"
            label={t('preview.regenerate')}
            className="grow"
            onPress={editor.regenerate}
          />
          <Button icon="play" label={t('preview.start')} className="grow-8" onPress={start} />
        </ButtonRow>
      }
    >
      <WorkoutSummary workout={workout} />
      {listEquipment(plan.setup.gear).length > 0 && (
        <CardList>
          <NoEquipmentSwitch
            isOn={plan.isEquipmentDisabled}
            onChange={editor.setEquipmentDisabled}
          />
        </CardList>
      )}
      {blocks.map((block) => (
        <BlockSection
          key={block.type}
          block={block}
          rounds={getBlockRoundCount(workout, block.type)}
          onOpenItem={({ exerciseId, gear }) =>
            navigation.navigate('ExerciseDetail', { exerciseId, gear })
          }
          onSwapItem={(item, itemIndex) =>
            editor.openSwap(item, { blockType: block.type, itemIndex })
          }
        />
      ))}
      {swap && (
        <SwapSheet
          isOpen={swap.isOpen}
          item={swap.item}
          candidates={swap.candidates}
          onSelect={editor.applySwap}
          onClose={editor.closeSwap}
        />
      )}
    </Screen>
  );
}
