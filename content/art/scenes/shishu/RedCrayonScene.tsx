import {
  BookRow,
  Crayon,
  Dhurrie,
  Figure,
  ForegroundLeaves,
  HomeRoom,
  Poster,
  Scene,
  WallShelf,
  cast,
  palette,
  tintColor,
  type Character,
} from '../../kit';
import { AppleDrawing, gestures } from './parts';

const gurnoor: Character = {
  ...cast.asha,
  skin: 'wheat',
  outfit: 'salwarKameez',
  footwear: 'barefoot',
};

const fateh: Character = {
  ...cast.jeet,
  hairAccentColor: palette.saffron,
  outfit: 'teeAndTrousers',
  footwear: 'barefoot',
};

export function RedCrayonScene() {
  return (
    <Scene>
      <HomeRoom
        wallColor="#FCE3D8"
        dadoColor="#F2C879"
        curtainColor={tintColor(palette.peacock, 0.4)}
      >
        <Poster x={1080} y={250} />
        <WallShelf x={130} y={200} width={200} />
        <BookRow x={130} y={200} />
      </HomeRoom>
      <Dhurrie x={600} y={810} scale={1.5} />
      <Figure
        {...gurnoor}
        x={290}
        y={806}
        scale={1.4}
        pose="handOnHeart"
        expression="happy"
        poseOverrides={gestures.seatedOnFloor}
      />
      <Figure
        {...fateh}
        x={910}
        y={806}
        scale={1.4}
        facing="left"
        pose="holdUp"
        poseOverrides={gestures.seatedOnFloor}
        heldProp={<Crayon rotation={16} scale={1.1} />}
      />
      <AppleDrawing x={600} y={820} scale={1.1} />
      <ForegroundLeaves x={1220} y={945} scale={0.85} mirrored />
    </Scene>
  );
}
