import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';
import { StyledText } from './StyledText';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** Draws a hairline between its children. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const items = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <StyledText
          role="heading"
          aria-level={2}
          variant="labelSmall"
          color="foregroundMuted"
          className="pt-3"
        >
          {title}
        </StyledText>
      )}
      {items.map((item, index) => (
        <Fragment key={item.key}>
          {index > 0 && <Divider />}
          {item}
        </Fragment>
      ))}
    </View>
  );
}
