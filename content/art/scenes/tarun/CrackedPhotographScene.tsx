import {
  Chair,
  ContactShadow,
  Desk,
  Figure,
  ForegroundLeaves,
  Group,
  HomeRoom,
  PottedPlant,
  Scene,
  Shaded,
  Stroke,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { Portrait } from './parts/props';
import { students } from './parts/students';

export function CrackedPhotographScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="evening" dadoColor="#B9C4DE">
        <PottedPlant x={110} y={720} scale={1.2} />
      </HomeRoom>
      <Desk x={590} y={870} width={260} />
      <Group x={590} y={682}>
        <ContactShadow radius={84} />
        <Shaded d={buildRectPath(-76, -180, 152, 180, 6)} fill={palette.wood} />
        <rect x={-63} y={-167} width={126} height={154} fill={palette.cream} />
        <Portrait character={cast.grandmother} y={-92} scale={0.74} />
        <Stroke
          d="M62 -164L34 -120L46 -84L20 -50L30 -14M34 -120L8 -166M46 -84L62 -70M20 -50L-40 -14"
          color="#6A5C6C"
          width={3}
        />
      </Group>
      <Figure
        {...students.pranav}
        x={300}
        y={866}
        pose="handOnHeart"
        poseOverrides={{
          headAngle: 12,
          farArm: { elbow: [60, -68], wrist: [74, 2], hand: 'relaxed', thumbFlipped: true },
        }}
        expression="ashamed"
      />
      <Figure
        {...cast.grandfather}
        x={930}
        y={866}
        scale={1.04}
        facing="left"
        pose="sit"
        seat={<Chair />}
        expression="sad"
        gaze={[1, 0.7]}
      />
      <ForegroundLeaves x={1220} y={960} scale={0.8} mirrored />
    </Scene>
  );
}
