import { RESUME_BAR, SPACING, TAB_CAPSULE, TAB_RAIL_WIDTH } from '@/constants/layout';

/** The space that the tabs and the resume bar take: `height` at the bottom edge and `width` at the left edge. */
type FloatingBarLayout = { height: number; width: number };

/** A phone in landscape has no height to spare, so its bars form a rail beside the content. */
export function getFloatingBarLayout(isShort: boolean, hasResumeBar: boolean): FloatingBarLayout {
  if (isShort) return { height: 0, width: TAB_RAIL_WIDTH + SPACING.md };
  const resumeBarHeight = hasResumeBar ? RESUME_BAR.height + RESUME_BAR.bottomMargin : 0;
  return { height: TAB_CAPSULE.bottomMargin + TAB_CAPSULE.height + resumeBarHeight, width: 0 };
}
