import { Figure, LadduPlate, Notebook, Scene, Tiffin, cast } from '../../kit';
import { balCast } from './parts/balCast';
import { TrainCompartment } from './parts/travelBackgrounds';

export function TrainSweetsScene() {
  return (
    <Scene>
      <TrainCompartment />
      <Figure
        {...balCast.muthu}
        x={270}
        y={830}
        scale={1.26}
        pose="sit"
        expression="happy"
        gaze={[1, -0.1]}
        heldProp={<Notebook scale={0.7} rotation={14} />}
      />
      <Figure
        {...cast.jeetGrandfather}
        x={950}
        y={856}
        scale={1.12}
        facing="left"
        pose="offer"
        poseOverrides={{ stance: 'seated' }}
        expression="happy"
        gaze={[1, 0.3]}
        heldProp={<LadduPlate scale={0.75} x={14} />}
      />
      <Tiffin x={560} y={850} />
    </Scene>
  );
}
