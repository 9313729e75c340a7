import type { ComponentType } from 'react';
import { BestStreakPage } from './pages/BestStreakPage';
import { BusiestMonthPage } from './pages/BusiestMonthPage';
import { LongestWorkoutPage } from './pages/LongestWorkoutPage';
import { MilestonesPage } from './pages/MilestonesPage';
import type { RecapPageProps } from './pages/PageParts';
import { PatternsPage } from './pages/PatternsPage';
import { TopActivityPage } from './pages/TopActivityPage';
import { TopTagPage } from './pages/TopTagPage';
import { TopVenuePage } from './pages/TopVenuePage';
import { TotalsPage } from './pages/TotalsPage';

export interface RecapPageDefinition {
  title: string;
  Content: ComponentType<RecapPageProps>;
}

export const RECAP_PAGES: readonly RecapPageDefinition[] = [
  { title: 'You showed up', Content: TotalsPage },
  { title: 'Your top activity', Content: TopActivityPage },
  { title: 'Your longest workout', Content: LongestWorkoutPage },
  { title: 'Your best streak', Content: BestStreakPage },
  { title: 'Your busiest month', Content: BusiestMonthPage },
  { title: 'Most-visited venue', Content: TopVenuePage },
  { title: 'Your top tag', Content: TopTagPage },
  { title: 'Milestones reached', Content: MilestonesPage },
  { title: 'When you train', Content: PatternsPage },
];
