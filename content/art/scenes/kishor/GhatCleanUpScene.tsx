import {
  Basket,
  ContactShadow,
  CrumpledPaper,
  Figure,
  Scene,
  Stroke,
  cast,
  palette,
  shadeColor,
} from '../../kit';
import { RiverGhat } from './parts/backgrounds';
import { PlasticBottle } from './parts/props';

export function GhatCleanUpScene() {
  return (
    <Scene>
      <RiverGhat />
      <Figure
        {...cast.femaleTeacher}
        skin="honey"
        x={940}
        y={810}
        scale={0.96}
        facing="left"
        pose="carry"
        poseOverrides={{ stance: 'standing' }}
        expression="calm"
        gaze={[1, 0.6]}
        heldProp={
          <Basket scale={0.85}>
            <PlasticBottle x={-20} y={-60} rotation={-40} />
            <PlasticBottle x={34} y={-56} rotation={-70} color={palette.leaf} />
          </Basket>
        }
      />
      <Figure
        {...cast.kavya}
        hair="ponytail"
        outfitColors={{ top: palette.indigo }}
        x={400}
        y={850}
        scale={1.08}
        pose="sweep"
        expression="calm"
        gaze={[0.8, 1]}
        heldProp={
          <>
            <PlasticBottle x={140} y={348} />
            <Stroke d="M128 330L-12 -26L154 326" color={shadeColor(palette.steel, 0.5)} width={7} />
          </>
        }
      />
      <Basket x={730} y={866} scale={1.1}>
        <PlasticBottle x={-20} y={-54} rotation={-30} />
        <CrumpledPaper x={34} y={-44} color={palette.rose} />
      </Basket>
      <ContactShadow x={170} y={790} radius={46} />
      <PlasticBottle x={170} y={790} color={palette.leaf} />
      <CrumpledPaper x={1090} y={860} color={palette.marigold} />
    </Scene>
  );
}
