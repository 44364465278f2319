import { Figure, Scene, cast, palette } from '../../kit';
import { AlgebraClassroom } from './parts/backgrounds';

export function BlackboardQuestionScene() {
  return (
    <Scene>
      <AlgebraClassroom />
      <Figure
        {...cast.pema}
        x={300}
        y={856}
        scale={1.04}
        pose="point"
        expression="thoughtful"
        gaze={[1, -0.3]}
        poseOverrides={{
          nearArm: { elbow: [-72, -68], wrist: [-66, 4], hand: 'grip' },
          propAnchor: [-64, 34],
        }}
        heldProp={
          <>
            <rect x={-36} y={-8} width={72} height={20} rx={5} fill={palette.marigold} />
            <rect x={-36} y={10} width={72} height={10} rx={3} fill={palette.steel} />
          </>
        }
      />
      <Figure
        {...cast.maleTeacher}
        skin="wheat"
        eyeShape="almond"
        accessories={['squareGlasses']}
        x={930}
        y={850}
        scale={0.98}
        facing="left"
        pose="explain"
        expression="happy"
        gaze={[1, 0.3]}
      />
    </Scene>
  );
}
