/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {Notice} from '../components/Notice';
import {readRequestId, type FormState} from './formState';

type FieldProps = {
  form: FormState;
  name: string;
  label: string;
  isOptional?: boolean;
};

function getControlAttributes({form, name, isOptional}: FieldProps) {
  const isInvalid = name in form.errors;
  return {
    id: name,
    name,
    required: !isOptional,
    ...(isInvalid && {
      'aria-invalid': 'true' as const,
      'aria-describedby': `${name}-error`,
      // The browser focuses the first such field, which also scrolls it into view.
      autofocus: true,
    }),
  };
}

function Field({
  form,
  name,
  label,
  isOptional,
  children,
}: FieldProps & {children: ComponentChildren}) {
  return (
    <div>
      <label for={name}>
        {label}
        {isOptional && <span> (optional)</span>}
      </label>
      {children}
      {name in form.errors && (
        <p class="error" id={`${name}-error`}>
          {form.errors[name]}
        </p>
      )}
    </div>
  );
}

const INPUT_TYPES = {
  text: {},
  email: {type: 'email', spellcheck: false},
  tel: {type: 'tel'},
} as const;

type TextFieldProps = FieldProps & {
  maxLength: number;
  type?: keyof typeof INPUT_TYPES;
  autocomplete?: string;
};

export function TextField({
  maxLength,
  type = 'text',
  autocomplete,
  ...field
}: TextFieldProps) {
  return (
    <Field {...field}>
      <input
        {...getControlAttributes(field)}
        {...INPUT_TYPES[type]}
        value={field.form.values[field.name]}
        maxLength={maxLength}
        autocomplete={autocomplete}
      />
    </Field>
  );
}

export function TextAreaField({
  maxLength,
  ...field
}: FieldProps & {maxLength: number}) {
  return (
    <Field {...field}>
      <textarea {...getControlAttributes(field)} rows={3} maxLength={maxLength}>
        {field.form.values[field.name]}
      </textarea>
    </Field>
  );
}

export function SelectField({
  options,
  ...field
}: FieldProps & {options: {id: string; label: string}[]}) {
  return (
    <Field {...field}>
      <select {...getControlAttributes(field)}>
        {options.map(({id, label}) => (
          <option value={id} selected={id === field.form.values[field.name]}>
            {label}
          </option>
        ))}
      </select>
    </Field>
  );
}

type FormProps = {action: string; intent: string; children: ComponentChildren};

/** `noValidate` leaves every check to the server's schemas, so errors look and read the same in each browser. */
export function Form({action, intent, children}: FormProps) {
  return (
    <form class="stack" method="post" action={action} noValidate>
      <input type="hidden" name="intent" value={intent} />
      {children}
    </form>
  );
}

export function FormFailure({form}: {form: FormState}) {
  return form.failure && <Notice tone="danger" title={form.failure.message} />;
}

/** A second submit of the same page carries the same ID, and creates nothing. */
export function RequestIdField({form}: {form: FormState}) {
  return (
    <input type="hidden" name="requestId" value={readRequestId(form.values)} />
  );
}
