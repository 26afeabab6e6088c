export * from './answers';
export * from './formatAnswers';
export * from './mergeQuestions';
export * from './questionSchema';
export * from './summarizeAnswers';
