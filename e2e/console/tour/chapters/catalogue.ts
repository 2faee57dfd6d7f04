import {randomInt} from 'node:crypto';
import {programmes} from '@douz/dev/sample/sports';
import {complex} from '../../../app/support/offers';
import {words} from '../../../harness/finder';
import type {Desk} from '../../support/desk';
import type {Tour} from '../chapter';

const inFrench = (desk: Desk, key: string) =>
  desk.field('catalogue.inLanguage.fr', {label: desk.t(key)});

export async function network({desk, openAs, show, showDialog}: Tour) {
  await openAs('admin', 'catalogue/network?tab=promotions');
  await show('promotions', 'catalogue.running');
  await desk.tap('catalogue.promotions.add');
  await showDialog('promotion');
  await desk.tab('catalogue.activities.tab').click();
  await show('activities', 'catalogue.activities.intro');
  await desk.tap('catalogue.activities.add');
  await showDialog('activity');
  await desk.tab('catalogue.facilities.tab').click();
  await show('facilities', 'catalogue.facilities.states.onSale');

  await desk.search('wifaq');
  await desk.row(desk.t('catalogue.facilities.states.closed')).click();
  await desk.tab('catalogue.closures.tab').click();
  await show('closures', 'catalogue.running');
  await desk.tap('catalogue.closures.lift');
  await showDialog('closure-lifting');
  await desk.link('common.back').click();

  const name = `Stade ${randomInt(100_000)}`;
  await desk.tap('catalogue.facilities.add');
  await inFrench(desk, 'catalogue.name').fill(name);
  await inFrench(desk, 'catalogue.facilities.city').fill('Taza');
  await desk.field('catalogue.facilities.lat').fill('34,21');
  await desk.field('catalogue.facilities.lng').fill('-4,01');
  await show('facility', 'catalogue.facilities.lat');
  await desk.tap('common.save');
  await show('new-facility', 'catalogue.steps.title');
  await desk.tap('catalogue.actionsFor', {name});
  await desk.pick('catalogue.standing.remove.action');
  await showDialog('removal');
}

export async function facility({desk, openAs, show, showDialog}: Tour) {
  await openAs('manager', 'catalogue');
  await show('plans', 'catalogue.plans.intro');
  await desk.tap('catalogue.plans.add');
  await showDialog('new-plan');
  await desk.tap('catalogue.actionsFor', {
    name: desk.format.name(complex.plan.names),
  });
  await show('plan-menu', 'common.edit');
  await desk.pick('common.edit');
  await showDialog('plan');

  await desk.tab('catalogue.slots.tab').click();
  await desk.radio(words(desk.format.name(programmes.swimming.names))).click();
  await show('slots', 'catalogue.slots.full');
  await desk.tap('catalogue.slots.full');
  await showDialog('slot');
  await desk.tap('catalogue.slots.add');
  await showDialog('new-slots');

  await desk.tab('catalogue.closures.tab').click();
  await show('closures', 'catalogue.closures.empty.title');
  await desk.tap('catalogue.closures.add');
  await showDialog('closure');
  await desk.tab('catalogue.promotions.tab').click();
  await show('promotions', 'catalogue.promotions.shared');

  await desk.tab('catalogue.hours.tab').click();
  await desk.field('catalogue.hours.closes').first().fill('18h');
  await show('hours', 'catalogue.hours.outside');
}
