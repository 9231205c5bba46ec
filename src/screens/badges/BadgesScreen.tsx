import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { BADGE_CATEGORIES } from '@/domain/badges/badge';
import { listBadgeProgress, type BadgeProgress } from '@/domain/badges/badgeProgress';
import { useCatalog } from '@/hooks/useCatalog';
import { useDeferredLog } from '@/hooks/useDeferredLog';
import type { TabScreenProps } from '@/navigation/routes';
import { useTabBarInset } from '@/ui/TabBar';
import { TabScreen } from '@/ui/TabScreen';
import { BadgeSection } from './components/BadgeSection';
import { BadgeSheet } from './components/BadgeSheet';
import { BadgesHeader } from './components/BadgesHeader';

export function BadgesScreen({ navigation }: TabScreenProps<'Badges'>): ReactElement {
  const { rewardRules } = useCatalog();
  const log = useDeferredLog();
  const badges = useMemo(() => listBadgeProgress(log, rewardRules), [log, rewardRules]);
  const tabBarInset = useTabBarInset();
  // The selection outlives `isSheetOpen`, so the sheet keeps its content while it slides out.
  const [selectedBadge, setSelectedBadge] = useState<BadgeProgress>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = useCallback((badge: BadgeProgress) => {
    setSelectedBadge(badge);
    setIsSheetOpen(true);
  }, []);

  function openHome(): void {
    setIsSheetOpen(false);
    navigation.navigate('Home');
  }

  return (
    <TabScreen isScrollable={false}>
      <FlatList
        data={BADGE_CATEGORIES}
        keyExtractor={(category) => category}
        initialNumToRender={1}
        ListHeaderComponent={<BadgesHeader badges={badges} onSelect={openSheet} />}
        renderItem={({ item }) => (
          <BadgeSection category={item} allBadges={badges} onSelect={openSheet} />
        )}
        contentContainerClassName="px-4 pt-1.5"
        contentContainerStyle={{ paddingBottom: tabBarInset + 16 }}
      />
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onPickWorkout={openHome}
        />
      )}
    </TabScreen>
  );
}
