import {Glow} from '../../components/Glow/Glow';

/** The soft gradient over the top of the screens that lead into the app. */
export function Dawn() {
  return (
    <>
      <Glow hue="lime" corner="top-start" size={640} />
      <Glow hue="violet" corner="top-end" size={640} />
    </>
  );
}
