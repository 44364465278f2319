import { Classroom, Figure, ForegroundLeaves, Scene, SchoolBag, Tiffin, palette } from '../../kit';
import { balCast } from './parts/balCast';
import { GeometryBox } from './parts/indoorProps';

export function MatchingBoxesScene() {
  return (
    <Scene>
      <Classroom />
      <Figure
        {...balCast.junali}
        x={340}
        y={846}
        scale={1.36}
        pose="kneel"
        expression="surprised"
        gaze={[1, 0.3]}
        heldProp={<GeometryBox x={16} />}
      />
      <SchoolBag x={680} y={870} color={palette.peacock} />
      <Tiffin x={800} y={870} scale={0.8} />
      <Figure
        {...balCast.pranjal}
        x={960}
        y={846}
        scale={1.14}
        facing="left"
        pose="holdUp"
        expression="happy"
        gaze={[1, 0.4]}
        heldProp={<GeometryBox />}
      />
      <ForegroundLeaves x={-20} y={970} scale={0.7} />
    </Scene>
  );
}
