import {
  Bucket,
  Clip,
  Figure,
  GrainSack,
  HomeRoom,
  Purse,
  Rain,
  Scene,
  buildRectPath,
  palette,
} from '../../kit';
import { adults } from './parts/adults';
import { students } from './parts/students';

export function FloodErrandScene() {
  return (
    <Scene>
      <HomeRoom timeOfDay="overcast" curtainColor={palette.marigold}>
        <Bucket x={1090} y={760} />
        <GrainSack x={120} y={760} scale={0.8} grainColor={palette.cream} />
      </HomeRoom>
      <Clip d={buildRectPath(510, 170, 180, 196)}>
        <Rain />
      </Clip>
      <Figure
        {...adults.debojitMother}
        x={360}
        y={866}
        scale={0.98}
        pose="holdUp"
        expression="worried"
        heldProp={<Purse scale={0.8} />}
      />
      <Figure
        {...students.debojit}
        x={820}
        y={866}
        facing="left"
        pose="offer"
        expression="worried"
        gaze={[1, 0.3]}
      />
    </Scene>
  );
}
