import {isWhole, type Provenance} from '@city/contract';
import {LRUCache} from 'lru-cache';

/** Spares the work of a repeated request. An answer with a failed source is not kept. */
export class FinishedAnswers<Answer extends Provenance> {
  private readonly answers: LRUCache<string, Answer>;

  constructor(lifetimeSec: number) {
    this.answers = new LRUCache({max: 100, ttl: lifetimeSec * 1000});
  }

  async get(question: unknown[], work: () => Promise<Answer>): Promise<Answer> {
    const key = JSON.stringify(question);
    let answer = this.answers.get(key);
    if (!answer) {
      answer = await work();
      if (isWhole(answer)) {
        this.answers.set(key, answer);
      }
    }
    return answer;
  }
}
