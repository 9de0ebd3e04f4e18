import * as z from 'zod';

import { zDeliveryAddress, zVisitRequest } from '../../api/generated/schemas';
import { createLineSchema, createPostcodeSchema, trimInput } from '../schemaRules';

const { name, street, postcode, city } = zDeliveryAddress.shape;

export const MAX_SYMPTOMS_LENGTH = zVisitRequest.shape.symptoms.maxLength;

export const symptomsSchema = z.object({ symptoms: trimInput(zVisitRequest.shape.symptoms) });

export const deliveryAddressSchema = z.object({
  name: createLineSchema(name),
  street: createLineSchema(street),
  postcode: createPostcodeSchema(postcode, 'visits.delivery.invalidPostcode'),
  city: createLineSchema(city),
});
