import { Classroom, Figure, ForegroundLeaves, Puddle, Scene, cast } from '../../kit';
import { balCast } from './parts/balCast';
import { Bookcase, SoakedBook } from './parts/indoorProps';

export function SoakedBookConfessionScene() {
  return (
    <Scene>
      <Classroom timeOfDay="overcast" />
      <Bookcase x={140} y={780} scale={1.16} />
      <Figure
        {...balCast.pema}
        x={450}
        y={850}
        scale={1.16}
        pose="offer"
        expression="worried"
        gaze={[1, -0.6]}
        heldProp={<SoakedBook x={14} />}
      />
      <Puddle x={630} y={856} scale={0.4} />
      <Figure
        {...cast.maleTeacher}
        eyeShape="almond"
        skin="wheat"
        accessories={['squareGlasses']}
        x={880}
        y={850}
        facing="left"
        pose="explain"
        expression="calm"
        gaze={[1, 0.6]}
      />
      <ForegroundLeaves x={1230} y={960} mirrored scale={0.75} />
    </Scene>
  );
}
