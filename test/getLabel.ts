import type { screen } from '@testing-library/react-native';

/** Returns the name that a screen reader gives `element`. */
export function getLabel(element: typeof screen.root): string {
  return String(element.props['aria-label'] ?? element.props.accessibilityLabel);
}
