import { type FigureProps } from '../../../kit';

type PoseOverrides = NonNullable<FigureProps['poseOverrides']>;

/** `poseOverrides` values that the scenes and the option pictures share. */
export const gestures = {
  seatedOnFloor: { stance: 'crossLegged' },
  kneeling: { stance: 'kneeling' },
  reachDown: {
    stance: 'kneeling',
    leanAngle: 26,
    headAngle: -14,
    nearArm: { elbow: [8, -78], wrist: [70, -34], hand: 'relaxed', thumbFlipped: true },
    farArm: { elbow: [88, -92], wrist: [146, -52], hand: 'relaxed', thumbFlipped: true },
  },
  pour: {
    nearArm: { elbow: [10, -84], wrist: [88, -82], hand: 'cupped', wristAngle: -6 },
    farArm: { elbow: [90, -120], wrist: [140, -136], hand: 'relaxed', thumbFlipped: true },
    propAnchor: [118, -108],
  },
  pull: {
    stance: 'striding',
    leanAngle: -8,
    nearArm: { elbow: [10, -90], wrist: [88, -84], hand: 'grip' },
    farArm: { elbow: [90, -116], wrist: [150, -104], hand: 'grip' },
  },
  coverMouth: {
    farArm: { elbow: [104, -84], wrist: [62, -156], hand: 'flat', overlapStart: 0.4 },
    propAnchor: [40, -214],
  },
} as const satisfies Record<string, PoseOverrides>;
