import type { ComponentProps, ReactElement } from "react";
import Text from "./Text";

type Props = ComponentProps<typeof Text> & { level?: 1 | 2 | 3 };

/** Text that a screen reader can jump to. */
export default function Heading({ level = 2, kind = "heading", ...rest }: Props): ReactElement {
  return <Text role="heading" aria-level={level} kind={kind} {...rest} />;
}
