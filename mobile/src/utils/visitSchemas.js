import { z } from 'zod/v3';

import { isAcceptedBy, trimInput } from './schemaRules';
import { zDeliveryAddress, zVisitRequest } from '../api/generated/schemas';

const { name, street, postcode, city } = zDeliveryAddress.shape;

export const MAX_SYMPTOMS_LENGTH = zVisitRequest.shape.symptoms.maxLength;

export const symptomsSchema = z.object({ symptoms: trimInput(zVisitRequest.shape.symptoms) });

export const deliveryAddressSchema = z.object({
  name: trimInput(name),
  street: trimInput(street),
  postcode: z.string().trim().refine(isAcceptedBy(postcode), 'visits.delivery.invalidPostcode'),
  city: trimInput(city),
});
