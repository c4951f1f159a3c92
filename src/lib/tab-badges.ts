import { create } from 'zustand';

/** Whether each tab shows an unread dot, by route name. */
export const useTabBadges = create<Record<string, boolean>>(() => ({}));

export function setTabBadge(routeName: 'mentor' | 'homework', isVisible: boolean): void {
  useTabBadges.setState({ [routeName]: isVisible });
}
