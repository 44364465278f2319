import {
  BookStack,
  Chair,
  Desk,
  Figure,
  FirstAidBox,
  Football,
  HomeRoom,
  MealPlate,
  Mudha,
  Scene,
  Shaded,
  SpeechBubble,
  SteelTumbler,
  WallShelf,
  buildRectPath,
  cast,
  palette,
} from '../../kit';
import { SEATED } from './parts/poses';
import { students } from './parts/students';

export function ClinicAdviceScene() {
  return (
    <Scene>
      <HomeRoom wallColor="#E3F1EC" dadoColor="#9CC9D6" curtainColor={palette.leaf} windowX={1080}>
        <FirstAidBox x={110} y={330} />
        <WallShelf x={110} y={330} width={180} />
      </HomeRoom>
      <Figure
        {...students.danish}
        x={280}
        y={866}
        scale={1.04}
        pose="holdUp"
        poseOverrides={SEATED}
        seat={<Mudha />}
        expression="surprised"
        gaze={[1, -0.2]}
        heldProp={
          <>
            <Shaded d={buildRectPath(-34, -120, 68, 120, 10)} fill={palette.indigo} />
            <rect x={-28} y={-112} width={56} height={102} rx={5} fill={palette.flame} />
            <path
              d={`${buildRectPath(-20, -78, 40, 52, 7)}${buildRectPath(-16, -92, 32, 11, 3)}`}
              fill={palette.crimson}
            />
            <path d="M4 -72L-10 -50H-1L-4 -32L10 -56H1Z" fill={palette.cream} />
          </>
        }
      />
      <Figure
        {...cast.doctor}
        x={930}
        y={866}
        scale={1.06}
        facing="left"
        pose="explain"
        poseOverrides={SEATED}
        seat={<Chair />}
      />
      <Desk x={620} y={880} width={220} />
      <SteelTumbler x={670} y={690} />
      <BookStack x={580} y={694} bookCount={2} scale={0.7} />
      <SpeechBubble x={640} y={200} scale={1.25} tailSide="right">
        <MealPlate x={-34} y={56} scale={0.72} />
        <path d="M56 -62a38 38 0 1 0 36 52a32 32 0 0 1 -36 -52Z" fill={palette.indigo} />
        <Football x={-52} y={-14} scale={0.6} />
      </SpeechBubble>
    </Scene>
  );
}
