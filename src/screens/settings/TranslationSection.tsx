import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function TranslationSection(): ReactElement {
  return <SectionHeading title="Translation" />;
}
