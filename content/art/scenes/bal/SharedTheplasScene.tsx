import { Figure, ForegroundLeaves, RotiPlate, Scene, SchoolCorridor } from '../../kit';
import { balCast } from './parts/balCast';
import { SpilledLunchBox } from './parts/indoorProps';

export function SharedTheplasScene() {
  return (
    <Scene>
      <SchoolCorridor />
      <Figure
        {...balCast.hetal}
        x={300}
        y={830}
        scale={1.36}
        pose="kneel"
        expression="calm"
        gaze={[1, 0]}
        heldProp={<RotiPlate scale={0.8} x={16} y={-4} />}
      />
      <Figure
        {...balCast.jignesh}
        x={900}
        y={826}
        scale={1.32}
        facing="left"
        pose="sitCrossLegged"
        expression="sad"
        gaze={[1, 0.2]}
      />
      <SpilledLunchBox x={630} y={856} scale={1.1} />
      <ForegroundLeaves x={1230} y={970} mirrored scale={0.7} />
    </Scene>
  );
}
