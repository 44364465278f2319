import {
  Classroom,
  DottedStroke,
  Figure,
  ForegroundLeaves,
  Scene,
  Shaded,
  Stroke,
  cast,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';
import { SprayBottle } from './parts/indoorProps';

export function ElbowSneezeScene() {
  return (
    <Scene>
      <Classroom />
      <Figure
        {...cast.femaleTeacher}
        skin="honey"
        hair="longBraid"
        accessories={['studs']}
        outfitColors={{ top: palette.indigo, bottom: palette.rose, trim: palette.cream }}
        x={240}
        y={846}
        scale={1.04}
        pose="holdPole"
        expression="happy"
        heldProp={<SprayBottle y={50} />}
      />
      <Shaded d="M520 800H740L780 866H490Z" fill={palette.cream}>
        <Stroke d="M540 816H730M530 834H740M520 852H750" color={palette.steel} />
        <DottedStroke d="M540 826Q620 806 720 846" color={palette.water} width={10} />
      </Shaded>
      <Figure
        {...balCast.rayan}
        outfit="tracksuit"
        x={930}
        y={850}
        scale={1.22}
        facing="left"
        expression="peaceful"
        poseOverrides={{
          leanAngle: 6,
          headAngle: 10,
          nearArm: { elbow: [56, -222], wrist: [122, -184], hand: 'relaxed' },
        }}
      />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}
