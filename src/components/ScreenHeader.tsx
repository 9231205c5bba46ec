import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/useGoBack';
import { NavigationBar } from '@/ui/NavigationBar';

const BACK_ICONS = { back: 'arrow-left', close: 'close' } as const;

type ScreenHeaderProps = { title: string; action?: keyof typeof BACK_ICONS; trailing?: ReactNode };

/** The title and back button of a stack screen. */
export function ScreenHeader({
  title,
  action = 'back',
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const back = { icon: BACK_ICONS[action], label: t(`actions.${action}`), onPress: useGoBack() };
  return <NavigationBar title={title} back={back} trailing={trailing} />;
}
