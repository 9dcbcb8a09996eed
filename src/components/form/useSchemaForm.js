import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Returns a form that `schema` validates on submission and after every later change. */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues,
    reValidateMode: 'onSubmit',
  });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // The library revalidates only the changed field, which would leave cross-field errors stale.
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
