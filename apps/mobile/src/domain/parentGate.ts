interface GateSum {
  left: number;
  right: number;
}

function pickInteger(min: number, max: number): number {
  return min + Math.floor(Math.random() * (max - min + 1));
}

/** Two two-digit numbers whose units carry, and whose total has two digits. */
export function createGateSum(): GateSum {
  const pickOperand = (): number => pickInteger(2, 4) * 10 + pickInteger(6, 9);
  return { left: pickOperand(), right: pickOperand() };
}
