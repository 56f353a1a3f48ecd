import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { Glyph } from '../Icon';
import { Section } from '../Section';
import { FoldableSection } from './FoldableSection';

export interface FormSection<Input extends FieldValues> {
  title: string;
  fields: FieldPath<Input>[];
  content: ReactNode;
  /** Folds the section until it is relevant, focused or holds an error. */
  fold?: { summary: string; glyph: Glyph; isRelevant?: boolean };
}

interface FormSectionsProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  sections: FormSection<Input>[];
  /** The field that the nurse came to fix. Its section is shown first. */
  focusField?: string;
}

export function FormSections<Input extends FieldValues, Output>({
  form,
  sections,
  focusField,
}: FormSectionsProps<Input, Output>): ReactElement {
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  const focusPath = sections
    .flatMap(section => section.fields)
    .find(field => field === focusField);
  const isFocused = (section: FormSection<Input>): boolean =>
    section.fields.some(field => field === focusPath);
  const orderedSections = [
    ...sections.filter(isFocused),
    ...sections.filter(section => !isFocused(section)),
  ];

  useEffect(() => {
    if (focusPath !== undefined) {
      setFocus(focusPath);
    }
  }, [focusPath, setFocus]);

  function renderSection(section: FormSection<Input>): ReactElement {
    const { title, fields, content, fold } = section;
    if (!fold) {
      return (
        <Section key={title} title={title}>
          {content}
        </Section>
      );
    }
    const hasError = fields.some(field => field in errors);
    return (
      <FoldableSection
        key={title}
        {...fold}
        title={title}
        isRelevant={fold.isRelevant || isFocused(section) || hasError}
      >
        {content}
      </FoldableSection>
    );
  }

  return <>{orderedSections.map(renderSection)}</>;
}
