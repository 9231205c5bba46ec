import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getSavedOutcome } from '@/domain/sessions/getSavedOutcome';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import type { StackScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/toast/showToast';
import { CARD_SIZE, ShareCard } from './components/ShareCard';
import { useShareImage, type ShareFailure } from './useShareImage';

/** The card is captured after the screen transition, when it is laid out and drawn. */
const CAPTURE_DELAY_MS = 450;
const HORIZONTAL_MARGIN = 15;

export function ShareScreen({ route }: StackScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const goBack = useGoBack();
  const log = useAppStore((state) => state.log);
  const outcome = getSavedOutcome(log, route.params.sessionId);
  const cardRef = useRef<View>(null);
  const scale = Math.min(
    1,
    (useWindowDimensions().width - 2 * HORIZONTAL_MARGIN) / CARD_SIZE.width,
  );

  const handleFailure = useCallback(
    (failure: ShareFailure) => {
      showToast({
        icon: 'alert-circle',
        message: t(`share.${failure}`),
        detail: t('share.failureDetail'),
      });
      goBack();
    },
    [goBack, t],
  );
  const shareImage = useShareImage(cardRef, handleFailure);

  useEffect(() => clock.schedule(() => void shareImage(), CAPTURE_DELAY_MS), [clock, shareImage]);

  return (
    <Screen
      header={<ScreenHeader title={t('share.title')} action="close" />}
      footer={
        <Button icon="tray-arrow-up" label={t('share.action')} onPress={() => void shareImage()} />
      }
    >
      <View className="grow items-center justify-center gap-5">
        <View
          className="items-center justify-center overflow-hidden rounded-hero"
          style={{ width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }}
        >
          <View style={{ transform: [{ scale }] }}>
            {outcome && <ShareCard ref={cardRef} outcome={outcome} />}
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <Icon name="shield-check" size={20} color="accentText" />
          <Text variant="small" color="secondary" className="shrink">
            {t('share.privacy')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
