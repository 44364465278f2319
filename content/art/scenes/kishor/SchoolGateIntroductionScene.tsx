import { AutoRickshaw, Figure, Playground, Scene, cast } from '../../kit';
import { EarthGround } from '../../kit/backgrounds/ground';

export function SchoolGateIntroductionScene() {
  return (
    <Scene>
      <Playground timeOfDay="morning">
        <EarthGround top={640} color="#E6CDB0" />
      </Playground>
      <AutoRickshaw x={230} y={780} scale={1.6} />
      <Figure {...cast.driver} x={340} y={850} scale={0.92} pose="explain" expression="happy" />
      <Figure
        {...cast.dev}
        x={970}
        y={856}
        scale={0.96}
        facing="left"
        pose="namaste"
        expression="calm"
      />
      <Figure
        {...cast.imran}
        x={730}
        y={830}
        scale={0.96}
        facing="left"
        pose="handOnHeart"
        expression="happy"
        gaze={[1, -0.3]}
      />
    </Scene>
  );
}
