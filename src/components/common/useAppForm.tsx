/** TanStack Form, bound to the app's fields: `<form.AppField name="x">{(field) => <field.Stepper />}`. */
import { createFormHook, createFormHookContexts, useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import type { IntegerRange } from '../../domain/limits';
import type { errors } from '../../i18n/en/errors';
import { NumberStepper, type NumberStepperProps } from './NumberStepper';
import { TextField, type TextFieldProps } from './TextField';

const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

/** The messages of the schemas in `domain` are these keys. */
interface FieldIssue {
  message: keyof typeof errors.fields;
}

/** The field's first error, once the user has changed the field or tried to submit. */
function useErrorProps(range?: IntegerRange) {
  const { t } = useTranslation();
  const { form, state } = useFieldContext<string>();
  const submissionAttempts = useSelector(form.store, (formState) => formState.submissionAttempts);
  const issue = state.meta.isTouched ? (state.meta.errors[0] as FieldIssue | undefined) : undefined;
  return {
    errorMessage: issue && t(`errors.fields.${issue.message}`, { ...range }),
    errorKey: submissionAttempts,
  };
}

function Stepper(props: Omit<NumberStepperProps, 'value' | 'onChange'>) {
  const { state, handleChange } = useFieldContext<string>();
  const errorProps = useErrorProps(props.range);
  return <NumberStepper {...props} value={state.value} onChange={handleChange} {...errorProps} />;
}

function TextEntry(props: TextFieldProps) {
  const { state, handleChange } = useFieldContext<string>();
  const errorProps = useErrorProps();
  return <TextField {...props} value={state.value} onChangeText={handleChange} {...errorProps} />;
}

export const { useAppForm, withForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Stepper, TextEntry },
  formComponents: {},
});
