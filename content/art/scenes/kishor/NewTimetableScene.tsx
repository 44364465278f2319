import {
  Ball,
  BookStack,
  Chair,
  CricketBat,
  Figure,
  HomeRoom,
  Mudha,
  Scene,
  WallClock,
  cast,
  palette,
} from '../../kit';
import { Timetable } from './parts/props';

export function NewTimetableScene() {
  return (
    <Scene>
      <HomeRoom
        windowX={230}
        wallColor="#E4EFD9"
        dadoColor="#E8B98F"
        curtainColor={palette.marigold}
      >
        <WallClock x={640} y={170} hour={5} minute={0} />
      </HomeRoom>
      <Figure
        {...cast.joel}
        hair="tousled"
        outfit="teeAndTrousers"
        outfitColors={{ top: palette.saffron }}
        x={380}
        y={850}
        scale={1.1}
        pose="sit"
        seat={<Chair />}
        expression="tired"
      />
      <Figure
        {...cast.kavya}
        body="woman"
        skin="umber"
        accessories={['bindi', 'studs']}
        x={890}
        y={850}
        scale={1.02}
        facing="left"
        pose="offer"
        expression="calm"
        gaze={[1, 0.4]}
        heldProp={<Timetable x={30} y={-44} />}
      />
      <Mudha x={150} y={850} scale={1.1} />
      <BookStack x={150} y={722} scale={0.85} bookCount={5} />
      <CricketBat x={1070} y={690} rotation={8} scale={0.9} />
      <Ball x={1120} y={730} scale={0.45} />
    </Scene>
  );
}
