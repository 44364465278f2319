import {
  CrumpledPaper,
  Figure,
  FoldedClothes,
  ForegroundLeaves,
  HomeRoom,
  Mudha,
  Scene,
  Stroke,
  cast,
  palette,
  repeatPath,
} from '../../kit';
import { Sheet } from './parts/props';
import { students } from './parts/students';

export function ScholarshipListScene() {
  return (
    <Scene>
      <HomeRoom
        timeOfDay="morning"
        wallColor="#E9F0D4"
        dadoColor="#D9A58C"
        curtainColor={palette.peacock}
        windowX={170}
      >
        <Mudha x={1090} y={780} scale={1.2} />
        <FoldedClothes x={1090} y={636} />
      </HomeRoom>
      <Figure
        {...students.thoibi}
        x={430}
        y={866}
        pose="holdUp"
        expression="determined"
        gaze={[1, 0]}
        heldProp={
          <Sheet height={220} x={20} y={6} rotation={4}>
            <Stroke
              d={repeatPath(9, (index) => `M-14 ${index * 22 - 200}h54`)}
              color={palette.steel}
              width={6}
            />
            <Stroke
              d={repeatPath(7, (index) => `M-40 ${index * 22 - 205}l10 10m0 -10l-10 10`)}
              color={palette.crimson}
              width={3}
            />
            <Stroke d="M-42 -46l5 6l10 -12" color={palette.leaf} />
            <circle cx={-35} cy={-24} r={7} fill={palette.marigold} />
          </Sheet>
        }
      />
      <Figure
        {...cast.aunt}
        hairColor="grey"
        x={870}
        y={866}
        facing="left"
        pose="think"
        gaze={[1, 0.4]}
      />
      <CrumpledPaper x={220} y={850} />
      <CrumpledPaper x={290} y={872} scale={0.9} mirrored />
      <ForegroundLeaves x={-20} y={960} scale={0.8} />
    </Scene>
  );
}
