import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { createFakeServices } from '../../../../test/support/createFakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  selectDate,
} from '../../../../test/support/interactions';
import { AppProviders } from '../../../context/AppProviders';
import { useSubmitError } from '../../../hooks/useSubmitError';
import {
  AmountField,
  Button,
  CheckboxField,
  CountryField,
  DateField,
  Notice,
  TextField,
} from '..';

const EUR = { id: 'EUR', decimals: 2 };

function renderField(Field, fieldProps = {}, onSubmit = jest.fn()) {
  function Form() {
    const form = useForm({ defaultValues: { value: '' } });
    const { submitError, setSubmitError } = useSubmitError(form);
    const submitForm = form.handleSubmit(async ({ value }) => {
      try {
        await onSubmit(value);
      } catch (error) {
        setSubmitError(error);
      }
    });
    return (
      <>
        <Field
          control={form.control}
          name="value"
          label="Value"
          {...fieldProps}
        />
        <Notice tone="error" message={submitError} />
        <Button
          label="Prefill"
          onPress={() => form.setValue('value', '12.50')}
        />
        <Button label="Submit" onPress={submitForm} />
      </>
    );
  }

  render(
    <AppProviders
      services={createFakeServices({ transport: { baseUrl: 'memory://api' } })}
    >
      <Form />
    </AppProviders>,
  );
  return onSubmit;
}

async function submitText(text) {
  await fillField('Value', text);
  await pressButton('Submit');
}

function createRejectingHandler(code, details = {}) {
  return jest
    .fn()
    .mockRejectedValueOnce({ status: 422, code, message: '', details });
}

describe('AmountField', () => {
  it('submits pasted text as a decimal string', async () => {
    const onSubmit = renderField(AmountField, { asset: EUR });

    await submitText('€1,234.56');

    expect(onSubmit).toHaveBeenCalledWith('1234.56');
  });

  it('shows an error for excess decimals', async () => {
    renderField(AmountField, { asset: EUR });

    await submitText('10.005');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 2 decimal places.',
    );
  });

  it('keeps invalid text for the user to correct', async () => {
    renderField(AmountField, { asset: EUR });

    await submitText('10.005');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('10.005');
  });

  it('submits maxAmount exactly after Max', async () => {
    const maxAmount = '1.234000000000000001';
    const onSubmit = renderField(AmountField, {
      asset: { id: 'ETH:base', decimals: 18 },
      maxAmount,
    });

    await pressButton('Max');
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith(maxAmount);
  });

  it('replaces typed text when the form sets a value', async () => {
    renderField(AmountField, { asset: EUR });
    await fillField('Value', '3');

    await pressButton('Prefill');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('12.50');
  });
});

describe('TextField', () => {
  it('treats whitespace as empty', async () => {
    renderField(TextField);

    await submitText('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
  });

  it('reports text beyond maxLength', async () => {
    renderField(TextField, { maxLength: 3 });

    await submitText('four');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 3 characters.',
    );
  });
});

describe('choice fields', () => {
  it('finds a country without its diacritics and submits its code', async () => {
    const onSubmit = renderField(CountryField);

    await pressButton('Value');
    await fillField('Search', 'curacao');
    await pressControl('radio', 'Curaçao');
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith('CW');
  });

  it('submits the picked calendar date', async () => {
    const onSubmit = renderField(DateField);

    await pressButton('Value');
    await selectDate('1990-03-31');
    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledWith('1990-03-31');
  });

  it('blocks submission while a required checkbox is unchecked', async () => {
    const onSubmit = renderField(CheckboxField);

    await pressButton('Submit');

    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('server errors', () => {
  it('shows a field error beside its field', async () => {
    renderField(
      TextField,
      {},
      createRejectingHandler('validation_failed', {
        fields: { value: 'too_long' },
      }),
    );

    await submitText('text');

    expect(screen.getByText('This is too long.')).toBeOnTheScreen();
  });

  it('shows a general message for an unknown error code', async () => {
    renderField(
      TextField,
      {},
      createRejectingHandler('code_from_a_newer_server'),
    );

    await submitText('text');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });

  it('allows another submission after an error', async () => {
    const onSubmit = renderField(
      TextField,
      {},
      createRejectingHandler('timeout'),
    );
    await submitText('text');

    await pressButton('Submit');

    expect(onSubmit).toHaveBeenCalledTimes(2);
  });
});
