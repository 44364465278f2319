import {
  BookRow,
  BookStack,
  Carton,
  Figure,
  ForegroundLeaves,
  Hills,
  Scene,
  Shaded,
  Stroke,
  palette,
} from '../../kit';
import { balCast } from './parts/balCast';

export function BookChainScene() {
  return (
    <Scene>
      <Hills timeOfDay="overcast" />
      <Carton x={120} y={870} scale={0.9}>
        <BookRow y={-70} x={-10} scale={1.1} />
      </Carton>
      <Figure
        {...balCast.rohit}
        x={300}
        y={850}
        scale={1.02}
        pose="offer"
        expression="determined"
        heldProp={<BookStack bookCount={2} />}
      />
      <Figure
        {...balCast.dolma}
        x={610}
        y={820}
        scale={1.1}
        pose="offer"
        expression="happy"
        heldProp={<BookStack bookCount={2} x={20} />}
      />
      <Shaded
        d="M740 900V840H800V790H1060V730H1130V670H1200V900Z"
        fill="#C9BFC4"
        lightOffset={[10, 10]}
      />
      <Stroke
        d="M740 840H800M800 790H1060M1060 730H1130M1130 670H1200"
        color={palette.sand}
        width={12}
      />
      <Figure
        {...balCast.tenzin}
        x={940}
        y={786}
        scale={1.04}
        facing="left"
        pose="offer"
        expression="laughing"
      />
      <ForegroundLeaves x={1230} y={980} mirrored scale={0.75} />
    </Scene>
  );
}
