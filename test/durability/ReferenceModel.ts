/** The spec's rules in their most literal form. It shares no code with the app. */

export interface ModelCigarette {
  id: string;
  smokedAt: number;
  /** Set for a backfilled cigarette, which keeps its day in every zone. */
  fixedDay?: string;
}

const DAY_MS = 86_400_000;

export class ReferenceModel {
  cigarettes: ModelCigarette[] = [];
  smokeFreeDays: string[] = [];
  plans: { startDay: string; baseline: number; target: number; lengthDays: number }[];
  prices: { startDay: string; cents: number }[];
  private dayFormat: Intl.DateTimeFormat;

  constructor(onboardingDay: string, timeZone: string) {
    this.plans = [{ startDay: onboardingDay, baseline: 20, target: 0, lengthDays: 56 }];
    this.prices = [{ startDay: onboardingDay, cents: 1200 }];
    this.dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  }

  setTimeZone(timeZone: string): void {
    this.dayFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  }

  getDay(timestamp = Date.now()): string {
    return this.dayFormat.format(timestamp);
  }

  getCigaretteDay({ fixedDay, smokedAt }: ModelCigarette): string {
    return fixedDay ?? this.getDay(smokedAt);
  }

  addCigarette(cigarette: ModelCigarette): void {
    this.cigarettes = [...this.cigarettes, cigarette];
    this.smokeFreeDays = this.smokeFreeDays.filter(
      (day) => day !== this.getCigaretteDay(cigarette),
    );
  }

  removeCigarettes(isRemoved: (cigarette: ModelCigarette) => boolean): void {
    this.cigarettes = this.cigarettes.filter((cigarette) => !isRemoved(cigarette));
  }

  private getQuota(day: string): number | null {
    const plan = this.plans.filter(({ startDay }) => startDay <= day).at(-1);
    if (!plan) {
      return day < this.getDay() ? null : this.plans[0]!.baseline;
    }
    const { baseline, target, lengthDays } = plan;
    const dayIndex = (Date.parse(day) - Date.parse(plan.startDay)) / DAY_MS;
    return Math.max(target, Math.ceil(baseline - ((baseline - target) * dayIndex) / lengthDays));
  }

  summarizeDays(days: string[]) {
    const cigaretteDays = this.cigarettes.map((cigarette) => this.getCigaretteDay(cigarette));
    const today = this.getDay();
    return days.map((dayKey) => {
      const smokedCount = cigaretteDays.filter((day) => day === dayKey).length;
      const isLogged = smokedCount > 0 || this.smokeFreeDays.includes(dayKey) || dayKey === today;
      const price = this.prices.filter(({ startDay }) => startDay <= dayKey).at(-1);
      const savedCents =
        isLogged && price ? Math.round((Math.max(0, 20 - smokedCount) * price.cents) / 20) : 0;
      return { dayKey, smokedCount, isLogged, quota: this.getQuota(dayKey), savedCents };
    });
  }
}
