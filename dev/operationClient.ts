import {
  operations,
  type OperationContract,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '@foyer/domain/operations';
import {RefusalError, type Refusal} from '@foyer/domain/refusals';

type CallableResponse<Result> = {
  result: Result;
  error?: {status: string; message: string; details?: Refusal};
};

/** Speaks the callable protocol without the Firebase SDK. A refusal is thrown as a `RefusalError`. */
export function createOperationCaller(functionsUrl: string, idToken?: string) {
  return async <Name extends OperationName>(
    name: Name,
    input: OperationInput<Name>,
  ): Promise<OperationOutput<Name>> => {
    const contract: OperationContract = operations[name];
    const functionName = contract.isLong
      ? 'handleLongOperation'
      : 'handleOperation';
    const response = await fetch(`${functionsUrl}/${functionName}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(idToken && {Authorization: `Bearer ${idToken}`}),
      },
      body: JSON.stringify({data: {name, input}}),
    });
    // JSON.parse creates objects in Jest's realm, which toStrictEqual requires.
    const {result, error}: CallableResponse<OperationOutput<Name>> = JSON.parse(
      await response.text(),
    );
    if (error?.details) {
      const {reason, details} = error.details;
      const refusal = new RefusalError(reason, details);
      refusal.message += ` operation=${name} details=${JSON.stringify(details)}`;
      throw refusal;
    }
    if (error) {
      throw new Error(`${name} failed with ${error.status}: ${error.message}`);
    }
    return result;
  };
}
