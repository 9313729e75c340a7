import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Timeline: 'list',
  Dashboard: 'bar-chart-2',
  Venues: 'map-pin',
  Library: 'book-open',
};

// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const Container = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding: 0 8px ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme }) => theme.colors.background};
`;

const TabButton = styled(SpringPressable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: 8px 0;
`;

const IconPill = styled.View<{ $isSelected: boolean }>`
  padding: 6px 18px;
  border-radius: ${RADIUS.full}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'surfaceRaised' : 'background']};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  function selectTab({ key, name, params }: (typeof state.routes)[number]): void {
    // A screen listens for this event to scroll to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <Container role="tablist" $bottomInset={insets.bottom}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <TabButton
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={route.name}
            onPress={() => selectTab(route)}
          >
            <IconPill $isSelected={isSelected}>
              <Icon name={TAB_ICONS[route.name as keyof TabParams]} color={color} />
            </IconPill>
            <Text
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.1}
              numberOfLines={1}
            >
              {route.name}
            </Text>
          </TabButton>
        );
      })}
    </Container>
  );
}
