export const LEVELS = [
  { name: 'Jigyasu', minPoints: 0 },
  { name: 'Sadhak', minPoints: 100 },
  { name: 'Abhyasi', minPoints: 300 },
  { name: 'Gyani', minPoints: 700 },
  { name: 'Acharya', minPoints: 1500 },
] as const;

export type Level = (typeof LEVELS)[number];

interface LevelProgress {
  level: Level;
  /** Absent at the highest level. */
  nextLevel?: Level;
  /** From 0 at `level` to 1 at `nextLevel`. */
  fraction: number;
}

export function computeLevelProgress(points: number): LevelProgress {
  const levelIndex = LEVELS.filter(({ minPoints }) => points >= minPoints).length - 1;
  const level = LEVELS[levelIndex];
  const nextLevel: Level | undefined = LEVELS[levelIndex + 1];
  if (!nextLevel) return { level, fraction: 1 };
  const fraction = (points - level.minPoints) / (nextLevel.minPoints - level.minPoints);
  return { level, nextLevel, fraction };
}
