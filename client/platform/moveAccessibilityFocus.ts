import { AccessibilityInfo, type HostInstance } from 'react-native';

export function moveAccessibilityFocus(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
