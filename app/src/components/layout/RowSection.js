import { Children } from 'react';
import { RowGroup } from '../common/RowGroup';
import { EmptyCard } from '../feedback/EmptyCard';
import { Section } from './Section';

/** A Section whose children are rows. With none, it shows an EmptyCard of `emptyState`'s props. */
export const RowSection = ({ emptyState, children, ...sectionProps }) => (
  <Section {...sectionProps}>
    {Children.toArray(children).length > 0 ? (
      <RowGroup>{children}</RowGroup>
    ) : (
      <EmptyCard {...emptyState} />
    )}
  </Section>
);
