import type { ActivityType } from '@/types/activity';

/** The first match wins, so "wheelchair push walk" is not a walk and "water skiing" not skiing. */
const KEYWORDS: [ActivityType, string][] = [
  ['other', 'motor|motorcycle|horse|horseback|water skiing'],
  ['wheelchair', 'wheelchair'],
  ['multisport', 'multi ?sport|triathlon|duathlon'],
  ['stairClimbing', 'stairs?|floor climbing'],
  ['running', 'run|running|jog|jogging|treadmill'],
  ['cycling', 'ride|cycling|e?bike|biking|bicycle|mtb'],
  ['walking', 'walk|walking'],
  ['hiking', 'hike|hiking|trekking|mountaineering|snowshoe|snowshoeing'],
  ['swimming', 'swim|swimming'],
  ['strength', 'strength|weight training|gym'],
  ['hiit', 'hiit|high intensity|crossfit'],
  ['yoga', 'yoga'],
  ['pilates', 'pilates'],
  ['rowing', 'row|rowing'],
  ['paddling', 'paddling|paddleboarding|kayaking|canoeing|rafting'],
  ['elliptical', 'elliptical'],
  ['climbing', 'climbing|bouldering'],
  ['skiing', 'ski|skiing'],
  ['snowboarding', 'snowboard|snowboarding'],
  ['skating', 'skate|skating'],
  ['racketSports', 'racket|tennis|squash|badminton|padel|pickleball'],
  [
    'teamSports',
    'team|soccer|football|basketball|baseball|volleyball|cricket|rugby|hockey|lacrosse',
  ],
  ['martialArts', 'martial|boxing'],
  ['dance', 'dance|dancing'],
  ['golf', 'golf'],
];

const PATTERNS = KEYWORDS.map(([activityType, keywords]) => ({
  activityType,
  pattern: new RegExp(`(^| )(${keywords})( |$)`),
}));

const STRAVA_TYPE_CODES = new Map<string, ActivityType>([
  ['1', 'cycling'],
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking'],
]);

/** Other keywords are common in place names, such as "Golf Road" and "Park Row". */
const TRACK_NAME_TYPES: ActivityType[] = ['running', 'cycling', 'walking', 'hiking', 'swimming'];

function findActivityTypes(text: string): ActivityType[] {
  const words = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s\d_.,:;!?()/-]+/g, ' ')
    .toLowerCase();
  return PATTERNS.filter(({ pattern }) => pattern.test(words)).map(
    ({ activityType }) => activityType,
  );
}

/** Maps a source's type, such as `trail_running`, `Biking` or `9`. Null when it is unknown. */
export function parseActivityType(sourceType: string): ActivityType | null {
  return STRAVA_TYPE_CODES.get(sourceType) ?? findActivityTypes(sourceType)[0] ?? null;
}

/** Returns the type that `trackName` mentions, or null when it mentions none or several. */
export function inferActivityType(trackName: string): ActivityType | null {
  const [activityType, ...otherTypes] = findActivityTypes(trackName);
  if (!activityType || otherTypes.length > 0) return null;
  return TRACK_NAME_TYPES.includes(activityType) ? activityType : null;
}
