// Prints the model directory and the evaluation data directory, one a line, for the browser tests.
import { EVALUATION_DATA_DIRECTORY, MODEL_DIRECTORY } from './environment';

console.log(`${MODEL_DIRECTORY}\n${EVALUATION_DATA_DIRECTORY}`);
