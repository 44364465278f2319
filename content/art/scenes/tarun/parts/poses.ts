import type { FigureProps } from '../../../kit';

type PoseOverrides = NonNullable<FigureProps['poseOverrides']>;

/** The far hand is raised with the palm forward. */
export const REFUSING: PoseOverrides = {
  leanAngle: -3,
  farArm: { elbow: [88, -80], wrist: [146, -118], hand: 'open', wristAngle: -42 },
};

export const SEATED: PoseOverrides = { stance: 'seated' };

/** The near hand holds a phone to the ear. */
export const CALLING: PoseOverrides = {
  nearArm: { elbow: [-96, -92], wrist: [-72, -176], hand: 'grip', wristAngle: 6 },
  propAnchor: [-60, -196],
};
